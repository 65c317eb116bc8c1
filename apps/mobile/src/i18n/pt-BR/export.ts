import type en from '../en/export';

export default {} satisfies typeof en;
