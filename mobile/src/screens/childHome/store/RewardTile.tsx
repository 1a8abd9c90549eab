import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RewardItem } from '../../../domain/rewardItems';
import { useBurstAnchor } from '../celebration/useBursts';
import { Tile } from '../tiles/Tile';
import { describeRewardItem } from './describeRewardItem';
import { RedeemSheet } from './RedeemSheet';

export const RewardTile = memo(function RewardTile({ item }: { item: RewardItem }) {
  const { anchorRef, playBurst } = useBurstAnchor();
  const [isConfirming, setIsConfirming] = useState(false);
  const { reward, pendingRedemptions } = item;

  return (
    <View ref={anchorRef} collapsable={false} style={styles.anchor}>
      <Tile
        icon={reward.icon}
        title={reward.title}
        amount={reward.cost}
        {...describeRewardItem(item)}
        latestUsage={pendingRedemptions.at(-1)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RedeemSheet reward={reward} onRedeemed={playBurst} onClose={() => setIsConfirming(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ anchor: { flexGrow: 1 } });
