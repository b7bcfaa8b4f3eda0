// One download on the website, so that a seller who loses the network in one of these can still reach the others.
export { BatchScreen } from './batch/BatchScreen';
export { EditListingScreen } from './EditListingScreen';
export { MyListingsScreen } from './MyListingsScreen';
export { ResumedDraft } from './ResumedDraft';
