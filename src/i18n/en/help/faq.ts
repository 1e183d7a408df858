import type { HelpArticle } from "../../helpArticle";

/** An article, so that the search finds it. The Support screen shows its sections as questions. */
export const faqArticle: HelpArticle = {
  title: "Common questions",
  summary: "The FAQ: short answers to what shooters ask most.",
  linkedIds: ["truing", "backup"],
  sections: [
    {
      heading: "Why don't my hits match the solver?",
      body: "Check the inputs in this order: the zero, the distance, the muzzle velocity, that the BC belongs to the drag model you chose, the pressure and the click value. If they are all right, test that the scope moves as far as you dial.",
    },
    {
      heading: "Why does another solver differ?",
      body: "Usually the inputs differ: station or sea-level pressure, G1 or G7, sight height, or the air at the zero. Also check that both include, or both leave out, spin drift and the Earth's rotation.",
    },
    {
      heading: "Can I mix yards with MIL, or metres with fps?",
      body: "Yes. Settings has a unit for each quantity, and you can tap any underlined unit to change that field alone. Digits you have just typed stay as they are; any other value is converted. MIL or MOA follows each rifle's scope.",
    },
    {
      heading: "Does it work for air rifles and rimfire?",
      body: "Yes. For an air rifle, choose Pellet in the load editor and enter the pellet's BC. For rimfire, choose Bullet with the maker's G1 BC. Measure the sight height with care, since it matters most at short range.",
    },
    {
      heading: "Does Boreline need a signal?",
      body: "No. Everything works offline, including this help. For the same reason it fetches no weather, so enter the conditions yourself.",
    },
    {
      heading: "How do I move to a new phone?",
      body: "On the old phone, open More, Backup and export. Get the file to the new phone and import it there. It holds all your records and photos.",
    },
    {
      heading: "Can I get back something I deleted?",
      body: "Only from an export made before you deleted it. Importing replaces everything on the phone, so export what you have now first.",
    },
    {
      heading: "Does Boreline tell me a safe charge?",
      body: "No. It holds no load data and cannot judge pressure. Take the start and maximum charges from the powder or bullet maker's current data.",
    },
  ],
};
