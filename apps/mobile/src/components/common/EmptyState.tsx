import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";

import { Button, type ButtonProps } from "./Button";
import type { IconGlyph } from "./Icon";
import { StateIllustration } from "./StateIllustration";
import { Text } from "./Text";

/** In a shorter window, the full illustration would push the action out of view. */
const MIN_REGULAR_WINDOW_HEIGHT = 720;

type EmptyStateProps = { icon: IconGlyph; title: string; message: string; action?: ButtonProps; children?: ReactNode };

/** Fills its parent with an illustration, an explanation and the next step. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <ScrollView
      className="grow"
      contentContainerClassName={clsx("grow items-center justify-center px-6", isCompact ? "py-2" : "pt-4 pb-10")}
    >
      <StateIllustration icon={icon} seed={title} isCompact={isCompact} />
      <Text role="heading" variant={isCompact ? "heading" : "title"} className="mt-4 text-center">
        {title}
      </Text>
      <Text color="text-muted" className="mt-1.5 max-w-[310px] text-center">
        {message}
      </Text>
      {action && <Button className="mt-5 min-w-48" {...action} />}
      {children}
    </ScrollView>
  );
}
