/** The settings that say who runs the site. Its pages quote them by these names. */
export const OWNER_SETTINGS = ['OWNER_NAME', 'OWNER_ADDRESS', 'OWNER_REGISTRATION', 'CONTACT_EMAIL', 'CONTACT_PHONE', 'HOSTED_BY'] as const;

export type Owner = Partial<Record<(typeof OWNER_SETTINGS)[number], string>>;

export const ownerIn = (env: NodeJS.ProcessEnv): Owner => Object.fromEntries(OWNER_SETTINGS.map(name => [name, env[name]?.trim()]));

export const missingOwnerSettings = (owner: Owner = {}): string[] => OWNER_SETTINGS.filter(name => !owner[name]);
