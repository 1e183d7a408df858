import type { ComponentProps, ReactElement } from "react";

import { Button } from "./Button";

type Props = Omit<ComponentProps<typeof Button>, "variant" | "className">;

/** The filled button of a screen's footer. */
export const PrimaryAction = (props: Props): ReactElement => (
  <Button className="flex-1" variant="primary" {...props} />
);
