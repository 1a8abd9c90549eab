import { View } from 'react-native';
import { HOUSE_RULE_SUGGESTIONS } from '../../catalog/houseRuleSuggestions';
import { IconButton } from '../../components/controls/IconButton';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { RowCard } from '../../components/layout/RowCard';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { formatCredits } from '../../domain/currency';
import type { HouseRuleDraft } from '../../domain/drafts';
import { useFamily } from '../../queries/family';
import { useCreateHouseRule, useHouseRules } from '../../queries/houseRules';
import { createStyles } from '../../theme/createStyles';

/** Offers the unused suggestions until the family has as many rules as there are suggestions. */
export function HouseRuleSuggestions() {
  const styles = useStyles();
  const family = useFamily();
  const usedTitles = useHouseRules().map((rule) => rule.title.toLowerCase());
  if (usedTitles.length >= HOUSE_RULE_SUGGESTIONS.length) return null;

  const suggestions = HOUSE_RULE_SUGGESTIONS.filter(({ title }) => !usedTitles.includes(title.toLowerCase()));

  return (
    <View style={styles.section}>
      <SectionHeading title="Suggestions" />
      <RowCard>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.title}
            title={suggestion.title}
            subtitle={`Takes away ${formatCredits(suggestion.amount, family)}`}
            leading={<IconTile icon={suggestion.icon} />}
            trailing={<AddButton suggestion={suggestion} />}
          />
        ))}
      </RowCard>
    </View>
  );
}

/** Stays disabled after its write until the row disappears, so that a double tap adds one rule. */
function AddButton({ suggestion }: { suggestion: HouseRuleDraft }) {
  const createRule = useCreateHouseRule();
  return (
    <IconButton
      variant="tinted"
      icon="add"
      accessibilityLabel={`Add ${suggestion.title}`}
      isDisabled={createRule.isPending || createRule.isSuccess}
      onPress={() => createRule.mutate(suggestion)}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.md },
}));
