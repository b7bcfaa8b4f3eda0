import { Button } from '../../components/ui/Button';
import { useGo } from '../../hooks/useGo';

/** Opens a shop's or an account's record, where it can be suspended. */
export function RecordLink({ label, ...record }: { label: string; section: 'shops' | 'accounts'; id: string }) {
  const go = useGo();
  return <Button label={label} variant="plain" compact onPress={() => go.to('Moderation', record)} />;
}
