import type en from '../en/team';

export default {} satisfies typeof en;
