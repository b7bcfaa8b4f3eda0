// For `PRODUCT_NAME`. The server writes its setting into every page.
Object.assign(process.env, { SITE_NAME: document.querySelector<HTMLMetaElement>('meta[name=application-name]')?.content });
