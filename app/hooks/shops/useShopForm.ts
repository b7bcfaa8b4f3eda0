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

/** Opens a shop, or edits the `saved` one. Publishing a number is the seller's own act: both start off, and whoever leaves them so is asked. */
export function useShopForm(user: User, saved?: SavedShop) {
  const { t } = useWords();
  const sms = useNumberCodes();
  const startOf = (field: NumberField) => ({
    shown: Boolean(saved?.numbers[field]),
    typed: phoneText(saved?.numbers[field] ?? user.phone),
  });
  const [start] = useState({
    name: saved?.shop.name ?? '',
    handle: saved?.shop.handle ?? undefined,
    description: saved?.shop.description ?? '',
    stall: saved?.shop.stall ?? '',
    hours: saved?.shop.hours ?? null,
    callPhone: startOf('callPhone'),
    whatsappPhone: startOf('whatsappPhone'),
  });
  const [values, setValues] = useState(start);
  const [problems, setProblems] = useState<FieldProblems>({});
  const [codes, setCodes] = useState<Codes>({});
  const [failure, setFailure] = useState<CallFailure>();
  const [reachQuestion, setReachQuestion] = useState<'open' | 'answered'>();

  const proven = [user.phone, saved?.numbers.callPhone, saved?.numbers.whatsappPhone];
  const wanted = ({ shown, typed }: typeof start.callPhone) => (shown ? typed : null);
  const checkOf = (form: typeof start) =>
    check(shopFields, { ...form, callPhone: wanted(form.callPhone), whatsappPhone: wanted(form.whatsappPhone) });

  const outcome = {
    showsOwnError: true,
    onSuccess() {
      sms.stopAsking();
      showToast({ text: t(saved ? 'common.saved' : 'shops.opened'), tone: 'success' });
    },
    onError(error: CallFailure) {
      if (Object.keys(error.fields).some(field => field in values)) {
        sms.stopAsking();
        return setProblems(error.fields);
      }
      setFailure(error);
      const field = NUMBER_FIELDS.find(name => error.fields[`${name}Code`]);
      const refused = field && checkOf(values).value?.[field];
      if (!refused) return;
      setCodes(({ [refused]: _wrong, ...others }) => others);
      sms.ask(refused);
    },
  };
  const opening = useOpenShopMutation(outcome);
  const change = useChangeShopMutation(outcome);
  const write = saved ? change : opening;

  /** Asks for the next code that is missing, and saves once there is none. */
  function advance(known: Codes, form = values) {
    if (write.isPending || sms.isSending) return;
    setFailure(undefined);
    sms.clearError();
    const checked = checkOf(form);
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
    setProblems(before => Object.fromEntries(Object.entries(before).filter(([path]) => path.split('.')[0] !== field)));
    setFailure(undefined);
  }

  const showsNoNumber = NUMBER_FIELDS.every(field => !values[field].shown);

  function save() {
    const mustAsk = !saved && showsNoNumber && reachQuestion !== 'answered' && checkOf(values).value;
    if (mustAsk) setReachQuestion('open');
    else advance(codes);
  }

  /** Opens the shop with the sign-in number, which the question showed, in the chosen fields. */
  function answerReach(chosen: readonly NumberField[]) {
    const form = { ...values };
    for (const field of chosen) form[field] = { ...start[field], shown: true };
    setValues(form);
    setReachQuestion('answered');
    advance(codes, form);
  }

  const error = sms.error ?? failure;
  return {
    values,
    edit,
    sms,
    showsNoNumber,
    reach: { isAsked: reachQuestion === 'open', answer: answerReach, dismiss: () => setReachQuestion(undefined) },
    firstProblem: problemText(Object.values(problems)[0]),
    problemAt: (field: keyof typeof values | 'hours.days') => problemText(problems[field]),
    needsCode: (field: NumberField) => !proven.includes(readPhone(values[field].typed) ?? ''),
    losesBadge: Boolean(saved?.shop.verified) && values.name.trim() !== start.name,
    error: error ? failureText(error) : undefined,
    hasChanges: !write.isSuccess && JSON.stringify(values) !== JSON.stringify(start),
    isBusy: write.isPending || sms.isSending,
    isSaved: write.isSuccess,
    save,
    giveCode(phone: string, code: string) {
      const known = { ...codes, [phone]: code };
      setCodes(known);
      advance(known);
    },
  };
}

export type ShopFormState = ReturnType<typeof useShopForm>;
