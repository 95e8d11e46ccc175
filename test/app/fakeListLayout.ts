// Jest has no layout engine. With these sizes FlashList virtualizes and recycles as on a phone.

export const VIEWPORT = { x: 0, y: 0, width: 390, height: 600 };
export const ROW_HEIGHT = 120;

export const measureParentSize = () => VIEWPORT;
export const measureFirstChildLayout = () => VIEWPORT;
export const measureItemLayout = () => ({ ...VIEWPORT, height: ROW_HEIGHT });
