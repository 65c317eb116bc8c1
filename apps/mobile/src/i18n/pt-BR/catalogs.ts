import type en from '../en/catalogs';

export default {} satisfies typeof en;
