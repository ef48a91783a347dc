import { formatMoney } from "../../../../rules/money";
import { categoryOf } from "../../../../rules/workflow/assetCategories";
import { equityIn, liensOn, monthlyPay } from "../../../../rules/workflow/totals";
import { dotted } from "../../utils/when";

const classIcons = {
  realEstate: "home-outline",
  vehicles: "car-outline",
  household: "bed-outline",
  financial: "wallet-outline",
  business: "briefcase-outline",
  farm: "leaf-outline",
};

const categoryIcons = {
  boat: "boat-outline",
  electronics: "tv-outline",
  collectibles: "color-palette-outline",
  hobbyGear: "bicycle-outline",
  firearms: "locate-outline",
  clothes: "shirt-outline",
  jewelry: "diamond-outline",
  pets: "paw-outline",
  retirement: "trending-up-outline",
  machinery: "construct-outline",
};

export const assetIcon = (asset) =>
  categoryIcons[asset.category] ?? classIcons[categoryOf(asset)?.assetClass] ?? "cube-outline";

function assetLook(asset, id, workflow) {
  const liens = liensOn(id, workflow);
  const look = { icon: assetIcon(asset), subtitle: categoryOf(asset)?.label, cents: asset.valueCents };
  if (!liens.length) return look;
  return {
    ...look,
    subtitle: `Equity ${formatMoney(equityIn(asset, liens))}`,
    warning: {
      message: "It is the collateral for the debts below. They stay, and will need other collateral.",
      details: liens.map((debt) => dotted(debt.creditorName, formatMoney(debt.amountCents))),
    },
  };
}

function jobLook(job, _id, { debtor, hasSpouseColumn }) {
  const names = { debtor: debtor.firstName ?? "Debtor", spouse: debtor.spouse.firstName ?? "Spouse" };
  const pay = job.payPeriod
    ? `${formatMoney(monthlyPay(job).takeHome)} net a month`
    : job.grossCents && "Needs its pay period";
  return {
    icon: "briefcase-outline",
    subtitle: dotted(hasSpouseColumn && job.earner && names[job.earner], pay),
  };
}

const looks = { assets: assetLook, jobs: jobLook };

/** How a row of a step is summed up: `{ icon, subtitle, cents, warning }`. */
export function rowLookIn(workflow, name, row) {
  const [list, id] = name.split(".");
  return looks[list]?.(row, id, workflow) ?? {};
}
