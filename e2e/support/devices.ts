export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, safeArea: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, safeArea: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 1024, height: 768 }, safeArea: { top: 24, bottom: 20 } },
};

export type Device = typeof DEVICES.phone;
