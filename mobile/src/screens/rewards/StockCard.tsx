import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { NumberStepper } from '../../components/forms/NumberStepper';
import { RowCard } from '../../components/layout/RowCard';
import { INTEGER_RANGE } from '../../domain/limits';
import { createStyles } from '../../theme/createStyles';
import type { RewardControl } from './rewardForm';

const STOCK_SCOPE_OPTIONS = [
  { value: false, label: 'Shared by all' },
  { value: true, label: 'For each child' },
];

interface StockCardProps {
  control: RewardControl;
}

export function StockCard({ control }: StockCardProps) {
  const styles = useStyles();
  const { field, fieldState, formState } = useController({ control, name: 'weeklyStock' });
  const { field: stockPerChild } = useController({ control, name: 'stockPerChild' });
  const { ref, value: stockText, onChange: setStockText } = field;
  const initialStockText = formState.defaultValues?.weeklyStock ?? '1';

  return (
    <RowCard>
      <SwitchRow
        title="Weekly stock"
        subtitle={stockText === null ? 'Limit how many can be had a week' : 'Fills up again every Monday'}
        value={stockText !== null}
        onChange={(hasStock) => setStockText(hasStock ? initialStockText : null)}
      />
      {stockText !== null && (
        <View style={styles.stock}>
          <NumberStepper
            ref={ref}
            label="Each week"
            value={stockText}
            onChangeText={setStockText}
            error={fieldState.error?.message}
            {...INTEGER_RANGE.weeklyStock}
          />
          <SegmentedControl
            accessibilityLabel="Whose stock"
            options={STOCK_SCOPE_OPTIONS}
            value={stockPerChild.value}
            onChange={stockPerChild.onChange}
          />
        </View>
      )}
    </RowCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stock: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
}));
