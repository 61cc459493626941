import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@domain/sync/contract';
import type { Entry } from '@domain/trades/entry';
import { executionsHash } from '@domain/trades/fingerprint';
import { ScoreRing } from '@/components/charts/ScoreRing';
import { Button, Card, Column, Icon, Notice, Row, Sheet, Text } from '@/components/common';
import { useAnalyses } from '@/hooks/useAi';
import { formatInstant } from '@/lib/dates';
import { dotted } from '@/lib/lists';
import { AiButton } from './AiButton';
import { AiHeading } from './AiHeading';

const LISTS = [
  { key: 'strengths', icon: 'check_circle', tone: 'gain' },
  { key: 'weaknesses', icon: 'error', tone: 'loss' },
  { key: 'suggestions', icon: 'lightbulb', tone: 'caution' },
] as const;

const ICON_SIZE = 20;

export function AnalysisCard({ entry: { trade, result } }: { entry: Entry }) {
  const { t } = useTranslation();
  const { job, done } = useAnalyses(trade.id);
  const [showsEarlier, setShowsEarlier] = useState(false);
  const [latest, ...earlier] = done;

  return (
    <Card>
      {latest ? (
        <Critique analysis={latest} />
      ) : (
        <AiHeading title={t('ai.analysis.title')} caption={t('ai.analysis.pitch')} />
      )}
      {latest && latest.executionsHash !== executionsHash(trade) && (
        <Notice tone="caution" icon="history" message={t('ai.outOfDate')} />
      )}
      <AiButton
        kind="analysis"
        job={job}
        isRepeat={latest !== undefined}
        obstacle={result.closed ? undefined : t('errors.trade_open')}
      />
      {earlier.length > 0 && (
        <Button
          look="plain"
          icon="history"
          label={t('ai.earlier', { count: earlier.length })}
          onPress={() => setShowsEarlier(true)}
        />
      )}
      {showsEarlier && (
        <Sheet title={t('ai.earlier', { count: earlier.length })} onClose={() => setShowsEarlier(false)}>
          <Column gap="xxl">
            {earlier.map((analysis) => (
              <Critique key={analysis.id} analysis={analysis} />
            ))}
          </Column>
        </Sheet>
      )}
    </Card>
  );
}

function Critique({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <AiHeading
        emblem={<ScoreRing score={analysis.score ?? 0} />}
        title={t('ai.analysis.title')}
        caption={dotted(formatInstant(analysis.createdAt), analysis.model)}
      />
      {LISTS.filter(({ key }) => analysis[key].length > 0).map(({ key, icon, tone }) => (
        <Column key={key} gap="xs">
          <Row>
            <Icon name={icon} tone={tone} size={ICON_SIZE} />
            <Text variant="strong" tone={tone}>
              {t(`ai.${key}`)}
            </Text>
          </Row>
          {analysis[key].map((point, index) => (
            <Row key={index} align="flex-start">
              <Text aria-hidden tone={tone} align="center" style={{ width: ICON_SIZE }}>
                •
              </Text>
              <Column fills>
                <Text selectable>{point}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      ))}
    </Column>
  );
}
