import type en from '../en/execution';

export default {} satisfies typeof en;
