import type en from '../en/follow-up';

export default {} satisfies typeof en;
