import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/limits';
import { Card, Chip, Chips, Column, Icon, Row, Text, Touchable } from '@/components/common';
import { useRecents } from '@/hooks/useRecents';
import { toggled } from '@/lib/lists';
import { withTag, type TradeValues } from '@/validators/tradeValues';
import { Errors, useScope } from './FormScope';
import { InputRow, NumberInput, TextInputFor } from './inputs';

const TEXT_FIELDS = ['plannedStop', 'plannedTarget', 'newTag', 'notes'] as const;
const TAGS_OFFERED = 6;

export function PlanFields() {
  const { t } = useTranslation();
  const { values, errorAt } = useScope<TradeValues>();
  const [isOpen, setOpen] = useState(values.tags.length > 0 || TEXT_FIELDS.some((name) => values[name]));
  if (!isOpen && TEXT_FIELDS.some(errorAt)) setOpen(true);

  return (
    <Card>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={{ marginVertical: -12 }}>
        <Row spreads>
          <Text>{t('form.plan')}</Text>
          <Icon name={isOpen ? 'expand_less' : 'expand_more'} />
        </Row>
      </Touchable>
      {isOpen && (
        <Column gap="sm">
          <InputRow names={['plannedStop', 'plannedTarget']}>
            <NumberInput name="plannedStop" label={t('form.stop')} width={110} />
            <NumberInput name="plannedTarget" label={t('form.target')} width={110} />
          </InputRow>
          <Text variant="caption">{t(`form.planHint.${values.instrument}`)}</Text>
          <TagFields />
          <TextInputFor
            multiline
            autoCorrect
            name="notes"
            label={t('form.notes')}
            placeholder={t('form.notesHint')}
          />
          {values.notes.length > LIMITS.notesLength * 0.9 && (
            <Text variant="caption" align="right">
              {t('form.notesLength', { length: values.notes.length, limit: LIMITS.notesLength })}
            </Text>
          )}
          <Errors names={['notes']} />
        </Column>
      )}
    </Card>
  );
}

function TagFields() {
  const { t } = useTranslation();
  const {
    values: { tags, newTag },
    set,
  } = useScope<TradeValues>();
  const start = newTag.trim().toLowerCase();
  const offered = useRecents().tags.filter(
    (tag) => !tags.includes(tag) && tag.toLowerCase().startsWith(start),
  );

  /** Each comma ends a tag. */
  function type(text: string) {
    const parts = text.split(',');
    set('newTag', parts.pop());
    if (parts.length > 0) set('tags', parts.reduce(withTag, tags));
  }

  function add(tag: string) {
    set('newTag', '');
    set('tags', withTag(tags, tag));
  }

  return (
    <>
      <TextInputFor
        name="newTag"
        label={t('form.tags')}
        placeholder={t('form.tagsHint')}
        autoCapitalize="none"
        onChangeText={type}
        {...(start !== '' && { onSubmitEditing: () => add(newTag) })}
      />
      <Errors names={['newTag']} />
      {tags.length + offered.length > 0 && (
        <Chips>
          {tags.map((tag) => (
            <Chip isRemovable key={tag} label={tag} onPress={() => set('tags', toggled(tags, tag))} />
          ))}
          {offered.slice(0, TAGS_OFFERED).map((tag) => (
            <Chip key={tag} label={tag} onPress={() => add(tag)} />
          ))}
        </Chips>
      )}
    </>
  );
}
