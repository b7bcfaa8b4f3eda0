import { openLastingKeys } from '../core/lastingKeys';
import { ownerIn } from '../core/owner';
import { openPostgres } from '../db/postgres';
import { claimDatabase } from '../db/purpose';
import { initialSetting } from '../db/storedSettings';
import { folderStore } from '../gateways/folderStore';
import { kannelSms } from '../gateways/kannel';
import { s3Store } from '../gateways/s3Store';
import { claimPhotoStore } from '../media/storeOwner';
import { buildServer, type Marketplace } from '../server';
import { checkFormerSecret } from '../shops/formerSecret';
import { gatewaysFor } from './mobileMoneySettings';
import type { ServeSettings } from './serveSettings';
import { WEB_FOLDER } from './settings';

/** The server for real users. Nothing here or below it imports a stand-in. */
export async function buildRealServer(settings: ServeSettings): Promise<Marketplace> {
  const database = await openPostgres(settings.DATABASE_URL);
  await claimDatabase(database.db, 'serve');
  const photoStore = settings.bucket ? s3Store(settings.bucket) : folderStore(settings.MEDIA_DIR as string);
  await claimPhotoStore(database.db, photoStore);
  await checkFormerSecret(database.db, photoStore, settings.SECRET);
  await initialSetting(database.db, 'cdfPerUsd', settings.CDF_PER_USD);
  return buildServer({
    database,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
    photoStore,
    lastingKeys: await openLastingKeys(database.db, photoStore, settings.SECRET),
    sms: kannelSms(
      { url: settings.KANNEL_URL, username: settings.KANNEL_USER, password: settings.KANNEL_PASSWORD },
      { callingCodes: settings.SMS_CALLING_CODES, textsPerDay: settings.SMS_PER_DAY, orderTextsPerDay: settings.ORDER_SMS_PER_DAY }
    ),
    mobileMoney: gatewaysFor(settings.accounts),
    settings: {
      demo: false,
      secret: settings.SECRET,
      publicUrl: settings.PUBLIC_URL,
      requiresSecondFactor: settings.SECOND_FACTOR === 'required',
      owner: ownerIn(process.env),
      logoFile: settings.SITE_LOGO,
      pagesFolder: settings.PAGES_DIR,
      webFolder: WEB_FOLDER,
      androidCertificates: settings.ANDROID_CERTIFICATES,
      appleTeamId: settings.APPLE_TEAM_ID,
      orangeCallbackPassword: settings.orangeCallbackPassword,
    },
  });
}
