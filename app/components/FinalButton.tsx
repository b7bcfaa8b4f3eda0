import { useEffect, useState, type ComponentProps } from 'react';
import { Button } from './Button';

const DOUBLE_TAP_MS = 600;

/**
 * For a step that cannot be undone. It often appears under the finger that has just pressed the step before,
 * so it sits out the second half of a double tap whenever it appears or changes its label.
 */
export function FinalButton(props: ComponentProps<typeof Button>) {
  const { label } = props;
  const [readyLabel, setReadyLabel] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setReadyLabel(label), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [label]);
  return <Button {...props} disabled={props.disabled || readyLabel !== label} />;
}
