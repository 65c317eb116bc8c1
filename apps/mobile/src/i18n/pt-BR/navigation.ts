import type en from '../en/navigation';

export default {} satisfies typeof en;
