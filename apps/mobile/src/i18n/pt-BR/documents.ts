import type en from '../en/documents';

export default {} satisfies typeof en;
