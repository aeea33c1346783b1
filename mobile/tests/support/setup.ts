import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// Nothing has a size under Jest, and a list with no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const area = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: area(2000),
    measureFirstChildLayout: area(2000),
    measureItemLayout: area(70),
  };
});
// No test looks at an icon, and they are slow to load and to draw.
jest.mock('@/components/ui/icons', () => {
  const NoIcon = () => null;
  return new Proxy({}, { get: () => NoIcon });
});

// React records a stack for every element, and Jest makes each 100 frames deep.
Error.stackTraceLimit = 10;

// React reads the time for every component, and the preset's mock would record each call.
performance.now = Date.now;

configure({ asyncUtilTimeout: 15_000 });

// The server's answers arrive when they will, so no test can wrap them in `act`.
const reportError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message)))
    reportError(message, ...details);
};
