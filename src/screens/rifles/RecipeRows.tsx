import type { ReactElement } from "react";
import { View } from "react-native";

import type { RecipeDraft } from "../../analytics";
import { Card, Notice } from "../../components";
import { describeRecipeExcess, listRecipeRows } from "../../services/reports/rifles";
import { RecipeLine } from "./RecipeLine";
import { useExceededRecipeLimit } from "./useExceededRecipeLimit";

type Props = { load: RecipeDraft };

/** The recipe of `load`, under a warning if its charge exceeds a limit from a test. */
export const RecipeRows = ({ load }: Props): ReactElement => {
  const exceededLimit = useExceededRecipeLimit(load);

  return (
    <View>
      {exceededLimit && (
        <Card tone="danger" className="mt-3">
          <Notice tone="danger" message={describeRecipeExcess(load.recipe, exceededLimit)} />
        </Card>
      )}
      {listRecipeRows(load.recipe).map((row) => (
        <RecipeLine key={row.label} {...row} />
      ))}
    </View>
  );
};
