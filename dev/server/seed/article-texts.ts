export const RICH_TEXT_ARTICLES = [
  {
    category: "Getting started",
    title: "Registering your first store",
    ageInDays: 64,
    markdown: `A first visit takes about ten minutes. Register the store while you are still in it, so that the owner can check what you enter.

## In the store

1. Ask to see the **original business licence**.
2. Tap **New store** and copy the name exactly as the licence spells it.
3. Enter the person who can sign for the business, and ring their number once.
4. Photograph the shopfront, the inside and the licence.
5. Save, then tap **Submit application**. Awning asks first if it sees a problem, such as a possible duplicate.
6. Tap **Add note** and write down what you agreed. Approvers can't see notes.

> No signal? Save anyway. The draft uploads when you are back online with the app open, and Home then lets you submit all of the day's stores together.

## What happens next

| Status | What it means | What you do |
| --- | --- | --- |
| Pending | Risk is reviewing it | Wait, or withdraw it to edit |
| Returned | Something can be fixed | Edit and resubmit |
| Rejected | It does not qualify | Read the reason and talk to your leader |
| Approved | The store is active | Tell the owner |
| Edited | It has changed since its approval | Submit or undo the changes |`,
  },
  {
    category: "Getting started",
    title: "Working without a signal",
    ageInDays: 41,
    markdown: `Basements and covered markets often have no signal. Open the app once before you set out, so that your stores are up to date.

## Works offline

- Searching your stores and reading their details
- Creating and editing drafts, with photos
- Writing notes
- The directory, and text articles that you have opened before

## Needs a connection

- Submitting or withdrawing an application
- Approvals and transfers
- PDFs

> Drafts live on your phone until they upload. **Do not uninstall the app** while a store says "Waiting to upload".`,
  },
  {
    category: "Approval and risk",
    title: "Photos that pass review",
    ageInDays: 2,
    markdown: `An approver never visits the store, so your photos are all that they have to go on. Three are enough.

## 1. The shopfront

Stand across the street. The **whole sign** and the door number must be in the picture.

## 2. The inside

Shoot from the entrance towards the till, with stock on the shelves. Wait until no customer's face is in view.

## 3. The business licence

- Take it out of its frame: glass reflects.
- Lay it flat, with all four corners in view.
- Zoom in on the photo. If you can't read the number, take it again.

> Never photograph a photocopy or a screen. The application will be returned.`,
  },
  {
    category: "Approval and risk",
    title: "Why applications are returned",
    ageInDays: 17,
    markdown: `A returned application keeps its history. Fix each item that the approver marked and resubmit: they see exactly what changed.

| Reason | How to fix it |
| --- | --- |
| Licence photo is blurred | Retake it in daylight, without the flash |
| Name differs from the licence | Use the registered name, not the one on the sign |
| Address is incomplete | Add the street number, floor and unit |
| Contact did not answer | Confirm the number and warn the owner that we will call |

## If you disagree

Talk to your team leader first. If you both think that the decision is wrong, write to [the Risk team](mailto:risk@example.com) with the store's name.`,
  },
  {
    category: "Selling",
    title: "Answering the four most common objections",
    ageInDays: 9,
    markdown: `Let the owner finish, agree with what is true, then ask one question.

## "It's too expensive"

Ask what they pay now, monthly fees included. Work out both totals from last month's takings.

## "I already have a provider"

There is no exclusivity and no minimum term. Suggest running both for a month.

## "I don't have time"

Ask for their quietest hour and come back then. For restaurants that is usually *between three and four*.

## "I need to ask my partner"

Offer to meet them together, and agree on a day before you leave.`,
  },
  {
    category: "Company policies",
    title: "Handing over stores when your route changes",
    ageInDays: 30,
    markdown: `Your team leader transfers the stores. The new owner gets each store's history and any open application.

Before your last day on the route:

1. Go online until **no draft is waiting to upload**.
2. Fix and resubmit what was returned.
3. Introduce your colleague to each active store, in person or by phone.

Approvals of applications that you submitted still count towards your own figures.`,
  },
];

export interface PdfPageText {
  heading: string;
  entries: [label: string, text: string][];
}

export const PDF_ARTICLES: {
  category: string;
  title: string;
  ageInDays: number;
  pages: PdfPageText[];
}[] = [
  {
    category: "Getting started",
    title: "Field sales handbook",
    ageInDays: 5,
    pages: [
      {
        heading: "Plan your day",
        entries: [
          [
            "Start with what needs fixing",
            "A returned application is the quickest approval that you will get today. Put those stores first.",
          ],
          [
            "Stay in one district",
            "Walk one side of the street, then the other. Eight to ten visits make a good day.",
          ],
          ["Avoid the rush", "Visit grocers in mid-morning and restaurants in mid-afternoon."],
        ],
      },
      {
        heading: "The first visit",
        entries: [
          [
            "Find the decision maker",
            "Show your staff card and ask for the owner. If they are out, ask when to come back.",
          ],
          ["Listen first", "Ask how customers pay today and what slows the queue down."],
          [
            "Promise only what is written",
            "Quote from the rate card. Never promise an approval or a date.",
          ],
        ],
      },
      {
        heading: "Check before you submit",
        entries: [
          [
            "The licence is valid",
            "It has at least three months left, and its address is the one that you are standing at.",
          ],
          ["The store is trading", "There is stock, a till and a permanent sign."],
          ["The contact can be reached", "Ring the number while you are there."],
        ],
      },
      {
        heading: "After approval",
        entries: [
          ["The same day", "Call the owner with the news and book the installation."],
          ["After one week", "Visit again and show a second member of staff how refunds work."],
          ["When something changes", "A new owner, address or licence needs a new application."],
        ],
      },
    ],
  },
  {
    category: "Selling",
    title: "Merchant rate card",
    ageInDays: 23,
    pages: [
      {
        heading: "Plans",
        entries: [
          [
            "Starter: 0.60% per payment",
            "No monthly fee. For kiosks and stores in their first year.",
          ],
          ["Standard: 0.45% per payment", "¥39 a month, with one terminal included."],
          [
            "Chain: 0.38% per payment",
            "For three or more stores under one licence holder. Your team leader confirms the offer.",
          ],
        ],
      },
      {
        heading: "Settlement and equipment",
        entries: [
          ["Settlement", "Takings reach the merchant's account on the next working day."],
          ["Extra terminals", "A refundable deposit of ¥200 each."],
          ["Leaving", "There is no minimum term. Terminals are collected within 14 days."],
        ],
      },
    ],
  },
];
