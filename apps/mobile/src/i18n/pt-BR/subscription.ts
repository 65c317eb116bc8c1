import type en from '../en/subscription';

export default {} satisfies typeof en;
