// Shows the bank account that receives the user's sales, and sets or replaces it.
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { MAX_LINE_LENGTH } from "../limits";
import { BankAccountCard } from "./BankAccountCard";
import { PayoutGuide } from "./PayoutGuide";

import { hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { MarketClosedState } from "@/components/market/MarketClosedState";
import {
  Button,
  Card,
  QueryView,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
  TextField,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useMarketplaceTerms } from "@/hooks/orders/useMarketplaceTerms";
import { usePayoutAccount, useSavePayoutAccount } from "@/hooks/orders/usePayoutAccount";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { getErrorMessage } from "@/locales/errorMessages";
import { showErrorToast, showToast } from "@/stores/toast";

const MAX_IBAN_INPUT_LENGTH = 60;

// The server checks the IBAN's country, length and check digits.
const accountSchema = z.object({
  holderName: z.string().trim().min(1).max(MAX_LINE_LENGTH),
  iban: z.string().trim().min(1).max(MAX_IBAN_INPUT_LENGTH),
});

const SKELETON = (
  <>
    <Skeleton height={152} borderRadius="$card" />
    <SkeletonRows count={3} />
  </>
);

export function PayoutSetupScreen({ navigation }: ScreenProps<"PayoutSetup">) {
  const { t } = useTranslation();
  const terms = useMarketplaceTerms().data;
  const accountQuery = usePayoutAccount();
  const saveAccount = useSavePayoutAccount();
  const [isReplacing, setIsReplacing] = useState(false);
  const { control, handleSubmit, formState, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(accountSchema),
    defaultValues: { holderName: "", iban: "" },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const account = accountQuery.data;
  const isClosed = terms?.isOpen === false;
  const showsForm = isReplacing || account?.status === "none";

  function startReplacing() {
    setValue("holderName", account?.holderName ?? "");
    setIsReplacing(true);
  }

  function closeScreen({ status }: Schemas["PayoutAccountResponse"]) {
    showToast(t(status === "active" ? "orders.payouts.saved" : "orders.payouts.savedPending"));
    allowLeaving();
    navigation.goBack();
  }

  function showError(error: unknown) {
    if (!hasErrorCode(error, "invalid_iban")) return showErrorToast(error);
    setError("iban", { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit((values) =>
    saveAccount.mutate(values, { onSuccess: closeScreen, onError: showError }),
  );

  const mainButton = showsForm ? (
    <Button label={t("common.save")} isLoading={saveAccount.isPending} onPress={submitForm} />
  ) : (
    <Button variant="secondary" label={t("orders.payouts.change")} onPress={startReplacing} />
  );

  const form = (
    <Card gap={14}>
      <Text variant="heading" role="heading">
        {t("orders.payouts.formTitle")}
      </Text>
      <TextField
        control={control}
        name="holderName"
        label={t("orders.payouts.holderName")}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("iban")}
      />
      <TextField
        control={control}
        name="iban"
        label="IBAN"
        hint={t("orders.payouts.ibanHint")}
        placeholder="FR76…"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Card>
  );

  if (isClosed) {
    return (
      <Screen title={t("orders.payouts.title")}>
        <MarketClosedState />
      </Screen>
    );
  }
  return (
    <Screen title={t("orders.payouts.title")} footer={account && mainButton}>
      <QueryView query={accountQuery} skeleton={SKELETON}>
        {(loadedAccount) => (
          <>
            {showsForm ? form : <BankAccountCard account={loadedAccount} />}
            {terms && <PayoutGuide terms={terms} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
