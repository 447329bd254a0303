import type { User } from "@awning/contract";
import type { ReactElement } from "react";
import { openDialer, openMailApp } from "../../hooks/external-links";
import { IdentityCard } from "../profile/IdentityCard";
import { UserDetails } from "../profile/UserDetails";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";

export function PersonSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { phone, email } = user;
  const footer = (phone !== "" || email !== "") && (
    <ButtonRow>
      {email !== "" && (
        <Button variant="neutral" icon="mail" label="E-mail" onPress={() => openMailApp(email)} />
      )}
      {phone !== "" && <Button icon="phone" label="Call" onPress={() => openDialer(phone)} />}
    </ButtonRow>
  );
  return (
    <BottomSheet isOpen title="Contact" onClose={onClose} footer={footer}>
      <IdentityCard user={user} />
      <UserDetails user={user} hasContactLinks />
    </BottomSheet>
  );
}
