import { DAY } from '../core/rateLimits';
import type { Area } from '../http/area';
import { scamWarningAbout, warningAbout } from '../shops/warnings';
import { accountRecordOf, findAccounts } from './accountRecords';
import { suspendAccount } from './accountSuspensions';
import { blockedShops, blockShop, unblockShop } from './blocks';
import { caseFileOf, caseReports, openCases, waitingCounts } from './cases';
import { claimWork } from './claims';
import { forgetOldDetails } from './evidence';
import { dismissReportsOf, stopReporting } from './falseReporters';
import { approveTogether, decideListing } from './listingDecisions';
import { decisionLog } from './log';
import { checkNumber } from './numberChecks';
import { servePhoto } from './photoAccess';
import { rankBackfill } from './rankBackfill';
import { fileReport, ownOpenReports, ownReports, takeBackReport } from './reports';
import { reverseDecision } from './reversals';
import { claimBatch, pendingListing, pendingListings } from './review';
import { answerDecision, sellerDecisions } from './sellerDecisions';
import { findShops, setBadge, shopRecordOf } from './shopRecords';
import { resetShop, suspendUnreported } from './shopSanctions';
import { decideCase } from './verdicts';

export const moderationArea: Area = {
  routes(route) {
    route('GET /media/:key/:size', (ctx, { params, reply }) => servePhoto(ctx, reply, params.key, params.size));

    route('POST /reports', (ctx, { user, body }) => fileReport(ctx, user.id, body));
    route('DELETE /reports/:id', (ctx, { user, params }) => takeBackReport(ctx, user.id, params.id));
    route('GET /me/reports', (ctx, { user, query }) => ownReports(ctx, user.id, query));
    route('GET /me/reports/open', (ctx, { user }) => ownOpenReports(ctx, user.id));

    route('GET /shops/:id/warning', async (ctx, { params, query }) => ({ warning: await warningAbout(ctx, params.id, query.listingId) }));
    route('GET /listings/:id/warning', async (ctx, { params }) => ({ warning: await scamWarningAbout(ctx, params.id) }));
    route('POST /number-checks', (ctx, { user, body }) => checkNumber(ctx, user.id, body.phone));

    route('GET /me/blocks', (ctx, { user, query }) => blockedShops(ctx, user.id, query));
    route('PUT /me/blocks/:shopId', (ctx, { user, params }) => blockShop(ctx, user.id, params.shopId));
    route('DELETE /me/blocks/:shopId', (ctx, { user, params }) => unblockShop(ctx, user.id, params.shopId));

    route('GET /me/decisions', (ctx, { user, query }) => sellerDecisions(ctx, user, query));
    route('POST /me/decisions/:id/answer', (ctx, { user, params, body }) => answerDecision(ctx, user, params.id, body));

    route('GET /moderation/waiting', (ctx, { user }) => waitingCounts(ctx, user.id));
    route('GET /moderation/listings', (ctx, { user, query }) => pendingListings(ctx, user.id, query));
    route('GET /moderation/listings/:id', (ctx, { user, params }) => pendingListing(ctx, user.id, params.id));
    route('POST /moderation/listings/:id/decision', (ctx, { user, params, body }) => decideListing(ctx, user.id, params.id, body));
    route('POST /moderation/batches', async (ctx, { user, body }) => ({ items: await claimBatch(ctx, user.id, body) }));
    route('POST /moderation/approvals', (ctx, { user, body }) => approveTogether(ctx, user.id, body));
    route('POST /moderation/claims', async (ctx, { user, body }) => ({
      heldByColleague: (await claimWork(ctx, user.id, async () => [body.id])).length === 0,
    }));

    route('GET /moderation/cases', (ctx, { user, query }) => openCases(ctx, user.id, query));
    route('GET /moderation/cases/:id', (ctx, { user, params }) => caseFileOf(ctx, user.id, params.id));
    route('GET /moderation/cases/:id/reports', (ctx, { user, params, query }) => caseReports(ctx, user.id, params.id, query));
    route('POST /moderation/cases/:id/decision', (ctx, { user, params, body }) => decideCase(ctx, user.id, params.id, body));

    route('GET /moderation/decisions', (ctx, { user, query }) => decisionLog(ctx, user.id, query));
    route('POST /moderation/decisions/:id/reversal', (ctx, { user, params, body }) => reverseDecision(ctx, user.id, params.id, body));

    route('GET /moderation/shops', (ctx, { query }) => findShops(ctx, query));
    route('GET /moderation/shops/:id', (ctx, { params }) => shopRecordOf(ctx, params.id));
    route('PUT /moderation/shops/:id/badge', (ctx, { user, params, body }) => setBadge(ctx, user.id, params.id, body));
    route('POST /moderation/shops/:id/suspension', (ctx, { user, params, body }) => suspendUnreported(ctx, user.id, params.id, body));
    route('POST /moderation/shops/:id/reset', (ctx, { user, params, body }) => resetShop(ctx, user.id, params.id, body));

    route('GET /moderation/accounts', (ctx, { query }) => findAccounts(ctx, query));
    route('GET /moderation/accounts/:id', (ctx, { params }) => accountRecordOf(ctx, params.id));
    route('POST /moderation/accounts/:id/suspension', (ctx, { user, params, body }) => suspendAccount(ctx, user.id, params.id, body));
    route('POST /moderation/accounts/:id/dismissal', (ctx, { user, params, body }) => dismissReportsOf(ctx, user.id, params.id, body));
    route('POST /moderation/accounts/:id/reporting-stop', (ctx, { user, params, body }) => stopReporting(ctx, user.id, params.id, body));
  },
  backfills: [rankBackfill],
  jobs: [{ name: 'forget former shop details', everySeconds: DAY, run: forgetOldDetails }],
};
