import type { Icon } from './icons';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Icon;
}

export interface Action {
  label: string;
  onPress: () => void;
}
