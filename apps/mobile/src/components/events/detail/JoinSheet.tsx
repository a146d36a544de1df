import CloudOff from "lucide-react-native/icons/cloud-off";
import { Controller } from "react-hook-form";
import { View } from "react-native";

import { useIsOnline } from "../../../hooks/useIsOnline";
import { Banner } from "../../common/Banner";
import { Field } from "../../common/Field";
import { FormSheet } from "../../common/FormSheet";
import { FormTextField } from "../../common/FormTextField";
import { CategoryOption } from "./CategoryOption";
import { type JoinFormOptions, useJoinForm } from "./useJoinForm";

/** Joins an event, or changes the category of a rider who has joined. */
export function JoinSheet(props: JoinFormOptions) {
  const { event, displayName, onClose } = props;
  const { control, categories, hasTypedName, submitForm } = useJoinForm(props);
  const isOnline = useIsOnline();
  const isJoined = event.categoryId !== null;
  return (
    <FormSheet
      title={isJoined ? "Change category" : "Join this event"}
      onClose={onClose}
      submitLabel={isJoined ? "Save" : "Join event"}
      hasChanges={hasTypedName}
      onSubmit={submitForm}
    >
      <Controller
        control={control}
        name="categoryId"
        render={({ field, fieldState }) => (
          <Field label="Category" hint="You can change it until the results are out." error={fieldState.error?.message}>
            <View role="radiogroup" aria-label="Category" className="gap-2">
              {categories.map((category) => (
                <CategoryOption
                  key={category.id}
                  category={category}
                  isSelected={category.id === field.value}
                  onPress={() => field.onChange(category.id)}
                />
              ))}
            </View>
          </Field>
        )}
      />
      {displayName === null && (
        <FormTextField
          control={control}
          name="displayName"
          label="Display name"
          hint="Other riders see this name, never your email."
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      {!isOnline && (
        <Banner icon={CloudOff} message="You're offline. This reaches the organiser when you're back in range." />
      )}
    </FormSheet>
  );
}
