import { useStore } from 'zustand';
import { useServices } from '../../../contexts/services';
import type { DraftStoreState } from '../../../services/listings/draftStore';
import { draftSyncOf } from '../../../services/listings/draftSyncOf';

export const useDraftSync = () => draftSyncOf(useServices());

export const useDraftStore = <Part>(select: (state: DraftStoreState) => Part): Part => useStore(useDraftSync().store, select);
