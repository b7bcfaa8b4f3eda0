import { focusManager, onlineManager } from '@tanstack/react-query';
import { CallFailure, failedWith } from '../../utils/failure';
import type { Transport } from '../api/transport';
import { watchFocus, watchLink } from './watchDevice';

// Together less than a call's own timeout, so that a read on a dead connection waits for the network rather than fails.
const PROBE_AFTER_SILENCE_MS = 7000;
const PROBE_TIMEOUT_MS = 12_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;

export interface Connection {
  /** The same transport, from whose calls the connection's state is learnt. */
  transport: Transport;
  /** Starts telling React Query, and through it the app, whether it is online and in front. */
  watch(): void;
  /** Asks the server now, and gives whether the app is online. */
  check(): Promise<boolean>;
}

const isUnanswered = (error: unknown) => failedWith(error, 'network', 'timeout');

/** A device whose data bundle has run out still says that it is connected. So online means that the server answers, too. */
export function createConnection(transport: Transport): Connection {
  let setOnline: ((online: boolean) => void) | undefined;
  let isLinked = true;
  let failedProbes = 0;
  let signsOfLife = 0;
  let probing: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function report() {
    clearTimeout(retry);
    if (!setOnline) return;
    setOnline(isLinked && failedProbes === 0);
    if (isLinked && failedProbes > 0 && focusManager.isFocused())
      retry = setTimeout(probe, Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failedProbes - 1)));
  }

  function noteAnswer() {
    signsOfLife++;
    if (failedProbes === 0) return;
    failedProbes = 0;
    report();
  }

  async function askServer() {
    const signsBefore = signsOfLife;
    const isSilent = await transport('GET /info', { timeoutMs: PROBE_TIMEOUT_MS }).then(() => false, isUnanswered);
    if (!isSilent) return noteAnswer();
    // On a slow line the probe may only have been waiting behind a photo.
    if (signsOfLife === signsBefore) failedProbes++;
    report();
  }

  async function probe() {
    if (setOnline && isLinked) await (probing ??= askServer().finally(() => (probing = undefined)));
  }

  const probeIfDead = () => void (failedProbes > 0 && probe());

  return {
    async transport(call, input, token) {
      const silence = setTimeout(probe, PROBE_AFTER_SILENCE_MS);
      function onProgress(share: number) {
        signsOfLife++;
        input.onProgress?.(share);
      }
      try {
        const reply = await transport(call, input.onProgress ? { ...input, onProgress } : input, token);
        noteAnswer();
        return reply;
      } catch (error) {
        // One lost call proves nothing.
        if (isUnanswered(error)) void probe();
        else if (error instanceof CallFailure) noteAnswer();
        throw error;
      } finally {
        clearTimeout(silence);
      }
    },

    watch() {
      watchFocus();
      onlineManager.setEventListener(listener => {
        setOnline = listener;
        const subscriptions = [
          watchLink(linked => {
            isLinked = linked;
            report();
            probeIfDead();
          }),
          focusManager.subscribe(focused => focused && probeIfDead()),
        ];
        return () => {
          subscriptions.forEach(unsubscribe => unsubscribe());
          setOnline = undefined;
          clearTimeout(retry);
        };
      });
    },

    check: () => probe().then(() => onlineManager.isOnline()),
  };
}
