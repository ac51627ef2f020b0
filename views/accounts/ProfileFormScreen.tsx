// Edits what other collectors see: the display name and the country.
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { CountryField, DisplayNameField } from "./AccountFields";
import { displayNameSchema } from "./schemas";

import { Avatar, Button, Card, ErrorNotice, Screen, YStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useUpdateProfile } from "@/hooks/accounts/useAccountSettings";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useProfile } from "@/stores/profile";
import { showToast } from "@/stores/toast";

const profileSchema = z.object({ displayName: displayNameSchema, country: z.string() });

export function ProfileFormScreen({ navigation }: ScreenProps<"ProfileForm">) {
  const { t } = useTranslation();
  const { displayName, country } = useProfile();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName, country },
  });
  const typedName = useWatch({ control, name: "displayName" });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function closeForm() {
    showToast(t("accounts.profileForm.saved"));
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit((body) => updateProfile.mutate(body, { onSuccess: closeForm }));

  return (
    <Screen
      title={t("accounts.profileForm.title")}
      footer={
        <Button label={t("common.save")} isLoading={updateProfile.isPending} onPress={submitForm} />
      }
    >
      <Card gap={14}>
        <YStack alignItems="center" paddingVertical={8}>
          <Avatar name={typedName.trim() || displayName} size={96} />
        </YStack>
        <DisplayNameField control={control} name="displayName" />
        <CountryField
          control={control}
          name="country"
          hint={t("accounts.profileForm.countryHint")}
        />
      </Card>
      <ErrorNotice error={updateProfile.error} />
    </Screen>
  );
}
