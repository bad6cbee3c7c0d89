import {Card, Divider} from '@rneui/themed';
import {Children, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

interface ListCardProps {
  children: ReactNode;
}

/** A card of full-width rows with dividers between them. */
export function ListCard({children}: ListCardProps): ReactNode {
  return (
    <Card containerStyle={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
});
