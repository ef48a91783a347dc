import { act, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { navigationRef } from "../src/navigation/stack";
import { emptyFirm, openApp, press, setReachable } from "./phone";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a draft is generated on a phone, and offline the matrix can still be shared", async () => {
  const { staff } = await emptyFirm();
  const { id: caseId } = await staff.post("/cases", {
    chapter: 13,
    debtorName: "Dana Whitfield",
    district: "ilnb",
  });
  const address = { street: "1 Main St", city: "Peoria", state: "IL", zip: "61602" };
  await staff.post("/debts", { caseId, creditorName: "Acme Loans", amountCents: 5000, address });
  await openApp(staff);
  await act(async () => navigationRef.navigate("Packet", { caseId }));

  await screen.findByText("Still to add");
  expect(screen.getByText("Chapter 13 petition (built-in)")).toBeOnTheScreen();
  await press("Generate draft");
  await screen.findByText("Dana Whitfield draft packet.pdf");
  expect(screen.queryByText("Out of date")).toBeNull();

  await setReachable(false);
  await screen.findByText("Making or filing a packet needs a connection.");
  expect(screen.getByRole("button", { name: "Generate again" })).toBeDisabled();
  await press(/Creditor.txt/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe(
    "Acme Loans\n1 Main St\nPeoria, IL 61602\n",
  );

  // Such a file can hold a full SSN, so none outlives the screen.
  await press("Back");
  await waitFor(() => expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false));
});
