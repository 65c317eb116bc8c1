import type en from '../en/clients';

export default {} satisfies typeof en;
