import 'react-native-svg';

// Phosphor's icons are imported as source, which passes this web-only prop.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
