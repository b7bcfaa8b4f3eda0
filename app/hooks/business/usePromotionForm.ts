import { promotionFields } from '@marketplace/contract/api/business';
import { LIMITS } from '@marketplace/contract/limits';
import { showToast } from '../../contexts/toasts';
import { readCount } from '../../domain/business/businessWords';
import { useStartPromotionMutation } from '../../queries/promotions';
import { endOfDay, type Day } from '../../utils/days';
import { problemText } from '../../utils/failure';
import { useGo } from '../useGo';
import { useWords } from '../useWords';
import { useCheckedForm } from './useCheckedForm';
import { useOnceSaved } from './useOnceSaved';

export function usePromotionForm() {
  const { t } = useWords();
  const go = useGo();
  const write = useStartPromotionMutation({ showsOwnError: true });
  const form = useCheckedForm({
    initial: { percent: '', lastDay: undefined as Day | undefined, chosen: [] as { id: string; title: string }[] },
    schema: promotionFields,
    bodyOf: ({ percent, lastDay, chosen }) => ({
      percent: readCount(percent.replace(/^\s*[-−]|%/g, '')),
      endsAt: lastDay && new Date(endOfDay(lastDay)).toISOString(),
      listingIds: chosen.map(item => item.id),
    }),
    write,
    send: body => write.mutate({ body }),
  });
  useOnceSaved(write, () => {
    showToast({ text: t('business.promotions.started'), tone: 'success' });
    go.back();
  });

  const { chosen } = form.values;
  const drop = (ids: string[]) => form.edit({ chosen: chosen.filter(item => !ids.includes(item.id)) });
  const refused = chosen.flatMap(item => {
    const problem = form.problems[`listingIds.${item.id}`];
    return problem ? { ...item, reason: problem === 'too_small' ? t('business.promotions.tooCheap') : problemText(problem) } : [];
  });
  const choiceProblem = form.problems.listingIds;

  return {
    form,
    /** The chosen listings that the server turned down, which a search may be hiding. */
    refused,
    dropRefused: () => drop(refused.map(item => item.id)),
    choiceError:
      choiceProblem &&
      t(`business.promotions.${choiceProblem === 'required' ? 'chooseItems' : 'tooManyItems'}`, { max: LIMITS.listingsPerPromotion }),
    choose: (item: (typeof chosen)[number], isChosen: boolean) => (isChosen ? form.edit({ chosen: [...chosen, item] }) : drop([item.id])),
  };
}
