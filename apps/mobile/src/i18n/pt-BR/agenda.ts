import type en from '../en/agenda';

export default {} satisfies typeof en;
