import type en from '../en/stations';

export default {} satisfies typeof en;
