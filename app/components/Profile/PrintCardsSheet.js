import { fromByteArray } from 'base64-js';
import { getLocales } from 'expo-localization';
import { useRef, useState } from 'react';
import { cardSheetHtml, PAPERS, usualPaper } from '../../../core/profiles/cardSheet';
import { printPage } from '../../device/print';
import { useArtworkExport } from '../../hooks/useArtworkExport';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { PillTabs } from '../ui/PillTabs';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BusinessCard } from './BusinessCard';
import { Easel } from './Easel';

// About 250 dots an inch from a 2x screen, and 380 from a 3x one.
const POINTS_PER_MM = 5;

export function PrintCardsSheet({ user, onClose }) {
  const [chosen, choose] = useState(() => usualPaper(getLocales()[0].regionCode));
  const paper = PAPERS[chosen];
  const artwork = useRef(null);
  const printing = useArtworkExport(artwork, onClose, (bytes) =>
    printPage(cardSheetHtml(fromByteArray(bytes), paper), paper)
  );
  const tabs = Object.keys(PAPERS).map((value) => ({ value, title: t(`profile.card.${value}`) }));
  const footer = (
    <Button
      icon="printer"
      title={t('profile.card.printSheet')}
      busy={printing.isPending}
      onPress={() => printing.mutate()}
    />
  );
  return (
    <Sheet title={t('profile.card.printTitle')} footer={footer} onClose={onClose}>
      <PillTabs tabs={tabs} value={chosen} onChange={choose} />
      <Easel
        ref={artwork}
        width={paper.card.width * POINTS_PER_MM}
        height={paper.card.height * POINTS_PER_MM}>
        <BusinessCard user={user} />
      </Easel>
      <Text variant="small" tone="quiet" className="text-center">
        {t('profile.card.printHint')}
      </Text>
    </Sheet>
  );
}
