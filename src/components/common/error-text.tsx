import { Text } from '@/components/ui/text';

/** The failure of an action that has no field to show it beside. */
export function ErrorText({ children }: { children: string }) {
  return (
    <Text role="alert" aria-live="polite" variant="small" className="text-center text-destructive">
      {children}
    </Text>
  );
}
