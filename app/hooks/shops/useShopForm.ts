import type { User } from '@marketplace/contract/api/accounts';
import type { ShopNumbers } from '@marketplace/contract/api/contact';
import { shopFields, type Shop } from '@marketplace/contract/api/shops';
import type { FieldProblems } from '@marketplace/contract/errors';
import { phoneText, readPhone } from '@marketplace/contract/phone';
import { NUMBER_FIELDS, numbersToConfirm, type NumberField } from '@marketplace/contract/shops/shopNumbers';
import { check } from '@marketplace/contract/validation';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useChangeShopMutation, useOpenShopMutation } from '../../queries/ownShop';
import { failureText, problemText, type CallFailure } from '../../utils/failure';
import { useWords } from '../useWords';
import { useNumberCodes } from './useNumberCodes';

export interface SavedShop {
  shop: Shop;
  numbers: ShopNumbers;
}

/** By number. */
type Codes = Record<string, string>;

/** Opens a shop, or edits the `saved` one. Both numbers start switched off: publishing one is the seller's own act. */
export function useShopForm(user: User, saved?: SavedShop) {
  const { t } = useWords();
  const sms = useNumberCodes();
  const startOf = (field: NumberField) => ({
    shown: Boolean(saved?.numbers[field]),
    typed: phoneText(saved?.numbers[field] ?? user.phone),
  });
  const [start] = useState({ name: saved?.shop.name ?? '', callPhone: startOf('callPhone'), whatsappPhone: startOf('whatsappPhone') });
  const [values, setValues] = useState(start);
  const [problems, setProblems] = useState<FieldProblems>({});
  const [codes, setCodes] = useState<Codes>({});
  const [failure, setFailure] = useState<CallFailure>();

  const proven = [user.phone, saved?.numbers.callPhone, saved?.numbers.whatsappPhone];
  const wanted = (field: NumberField) => (values[field].shown ? values[field].typed : null);
  const checked = check(shopFields, { name: values.name, callPhone: wanted('callPhone'), whatsappPhone: wanted('whatsappPhone') });

  const outcome = {
    showsOwnError: true,
    onSuccess() {
      sms.stopAsking();
      showToast({ text: t(saved ? 'common.saved' : 'shops.opened'), tone: 'success' });
    },
    onError(error: CallFailure) {
      if (error.fields.name) {
        sms.stopAsking();
        return setProblems(error.fields);
      }
      setFailure(error);
      const field = NUMBER_FIELDS.find(name => error.fields[`${name}Code`]);
      const refused = field && checked.value?.[field];
      if (!refused) return;
      setCodes(({ [refused]: _wrong, ...others }) => others);
      sms.ask(refused);
    },
  };
  const opening = useOpenShopMutation(outcome);
  const change = useChangeShopMutation(outcome);
  const write = saved ? change : opening;

  /** Asks for the next code that is missing, and saves once there is none. */
  function advance(known: Codes) {
    if (write.isPending || sms.isSending) return;
    setFailure(undefined);
    sms.clearError();
    setProblems(checked.problems ?? {});
    if (!checked.value) return;
    const unproven = numbersToConfirm(checked.value, proven);
    const next = unproven.find(({ phone }) => !known[phone]);
    if (next) return sms.ask(next.phone);
    const body = { ...checked.value, ...Object.fromEntries(unproven.map(({ phone, fields }) => [`${fields[0]}Code`, known[phone]])) };
    if (saved) change.mutate({ params: { id: saved.shop.id }, body });
    else opening.mutate({ body });
  }

  function edit<Field extends keyof typeof values>(field: Field, value: (typeof values)[Field]) {
    setValues(before => ({ ...before, [field]: value }));
    setProblems(({ [field]: _corrected, ...others }) => others);
    setFailure(undefined);
  }

  const error = sms.error ?? failure;
  return {
    values,
    edit,
    sms,
    problemAt: (field: keyof typeof values) => problemText(problems[field]),
    needsCode: (field: NumberField) => !proven.includes(readPhone(values[field].typed) ?? ''),
    losesBadge: Boolean(saved?.shop.verified) && values.name.trim() !== start.name,
    error: error ? failureText(error) : undefined,
    hasChanges: !write.isSuccess && JSON.stringify(values) !== JSON.stringify(start),
    isBusy: write.isPending || sms.isSending,
    isSaved: write.isSuccess,
    save: () => advance(codes),
    giveCode(phone: string, code: string) {
      const known = { ...codes, [phone]: code };
      setCodes(known);
      advance(known);
    },
  };
}

export type ShopFormState = ReturnType<typeof useShopForm>;
