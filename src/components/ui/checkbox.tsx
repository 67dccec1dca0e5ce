import { Pressable } from 'react-native';

import { CheckCircle } from '@/components/ui/check-circle';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, disabled }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <CheckCircle isChecked={isChecked} />
    </Pressable>
  );
}
