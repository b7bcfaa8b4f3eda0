import { mdiCellphoneCheck, mdiCloudCheckOutline, mdiCloudUploadOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Icon } from '../../../../components/ui/Icon';
import { Column, Row } from '../../../../components/ui/Layout';
import type { SubmissionState } from '../../../../hooks/listings/selling/useSubmission';
import { useWords } from '../../../../hooks/useWords';

const ICONS = { saving: mdiCloudUploadOutline, saved: mdiCloudCheckOutline, onDevice: mdiCellphoneCheck };

export function SubmitBar({ submission, isPreparing }: { submission: SubmissionState; isPreparing: boolean }) {
  const { t } = useWords();
  const { saveStatus, online, canSubmit, isSubmitting, submit } = submission;

  return (
    <Row wrap justify="flex-end">
      <Column gap="none" style={styles.status}>
        {saveStatus && (
          <Row gap="xs">
            <Icon path={ICONS[saveStatus]} size={16} colour={saveStatus === 'saved' ? 'success' : 'muted'} />
            <AppText variant="caption" colour="muted" grow>
              {t(`selling.status.${saveStatus}`)}
            </AppText>
          </Row>
        )}
        <AppText variant="caption" colour="muted">
          {t(online ? 'selling.checkedFirst' : 'selling.submitOffline')}
        </AppText>
      </Column>
      <Button label={t('selling.submit')} disabled={!canSubmit || isPreparing} busy={isSubmitting} onPress={submit} style={styles.submit} />
    </Row>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 100, flexBasis: 150 }, submit: { flexGrow: 1, minWidth: 130 } });
