import { mdiWhatsapp } from '@mdi/js';
import { Button } from '../../components/ui/Button';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';

/** On a seller's own live listing. */
export function StatusButton({ id }: { id: string }) {
  const { t } = useWords();
  const go = useGo();
  return <Button variant="tonal" icon={mdiWhatsapp} label={t('sharing.offer')} onPress={() => go.to('Status', { refs: id })} />;
}
