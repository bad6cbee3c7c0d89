import {Card} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {CARD_PADDING} from '../theme/metrics';

interface SectionCardProps {
  children: ReactNode;
}

/** A padded card that spaces its children evenly. */
export function SectionCard({children}: SectionCardProps): ReactNode {
  return <Card wrapperStyle={styles.content}>{children}</Card>;
}

const styles = StyleSheet.create({
  content: {gap: CARD_PADDING},
});
