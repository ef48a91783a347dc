import { colors } from "../../constants/theme";

export const debtClassLooks = {
  secured: { label: "Secured", color: colors.deep, icon: "key-outline" },
  priority: { label: "Priority", color: colors.orange, icon: "business-outline" },
  unsecured: { label: "Unsecured", color: colors.sky, icon: "card-outline" },
};
