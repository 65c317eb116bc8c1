import type en from '../en/company';

export default {} satisfies typeof en;
