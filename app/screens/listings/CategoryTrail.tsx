import type { Listing } from '@marketplace/contract/api/listings';
import { categoryTrail } from '@marketplace/contract/listings/categoryTrail';
import { mdiChevronRight } from '@mdi/js';
import { Fragment } from 'react';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { linkTo } from '../../utils/linkTo';

/** A desktop's breadcrumb. */
export function CategoryTrail({ listing }: { listing: Listing }) {
  const { t, language } = useWords();
  const go = useGo();
  return (
    <Row role="navigation" aria-label={t('listings.trail')} gap="xxs" wrap>
      <Button compact variant="plain" label={t('common.tabs.Home')} {...linkTo('/', () => go.to('Home'))} />
      {categoryTrail(listing, language).map(({ label, filters, path }) => (
        <Fragment key={path}>
          <Icon path={mdiChevronRight} size={16} colour="muted" />
          <Button compact variant="plain" label={label} {...linkTo(path, () => go.to('Category', filters))} />
        </Fragment>
      ))}
    </Row>
  );
}
