import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RewardItem } from '../../../domain/rewardItems';
import { useBurstAnchor } from '../celebration/useBursts';
import { useChildHome } from '../ChildHomeProvider';
import { Tile } from '../tiles/Tile';
import { describeRewardItem } from './describeRewardItem';

export const RewardTile = memo(function RewardTile({ item }: { item: RewardItem }) {
  const { anchorRef, playBurst } = useBurstAnchor();
  const { setSheet } = useChildHome().overlayStore.getState();
  const { reward, pendingRedemptions } = item;

  return (
    <View ref={anchorRef} collapsable={false} style={styles.anchor}>
      <Tile
        icon={reward.icon}
        title={reward.title}
        amount={reward.cost}
        {...describeRewardItem(item)}
        latestUsage={pendingRedemptions.at(-1)}
        onPress={() => setSheet({ type: 'redeem', reward, onRedeemed: playBurst })}
      />
    </View>
  );
});

const styles = StyleSheet.create({ anchor: { flexGrow: 1 } });
