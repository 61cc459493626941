import type { ReactNode } from 'react';
import { Column, RoundIcon, Row, Text } from '@/components/common';

interface AiHeadingProps {
  title: string;
  caption: string;
  emblem?: ReactNode;
}

export function AiHeading({
  title,
  caption,
  emblem = <RoundIcon name="auto_awesome" size={44} />,
}: AiHeadingProps) {
  return (
    <Row gap="md">
      {emblem}
      <Column fills>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption">{caption}</Text>
      </Column>
    </Row>
  );
}
