import type en from '../en/sync';

export default {} satisfies typeof en;
