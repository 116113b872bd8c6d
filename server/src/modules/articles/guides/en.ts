export const en = {
  meeting: {
    title: 'Meeting someone safely',
    body: `Most first meetings go well. A few habits help with the ones that don’t.

## Before you meet

- Ask for a short video call. “Photo reviewed” means that a moderator looked at a photo. It doesn’t prove who is writing to you.
- Keep your surname, address and workplace to yourself for now.
- Leave your face, tattoos and home out of intimate photos. Any screen can be photographed.
- Tell someone you trust where you’ll be, and agree on a time to check in.

## When you meet

- Choose a busy place that you know, and arrange your own way there and back.
- Keep your drink and your phone with you.
- Leave if the place changes at the last minute or other people turn up. You don’t owe anyone a reason.

## If someone threatens to out you

1. Try not to pay or send more. Demands rarely stop after the first one.
2. Report the message in the chat, then block the sender.
3. Keep evidence only where nobody else can find it.
4. Talk to someone you trust. Where same-sex acts are a crime, ask an LGBTQ organisation or a lawyer **before** you go to the police.

It is not your fault.

## Your health

If you may have been exposed to HIV, ask a clinic for PEP straight away. It has to start within 72 hours.`,
  },
  travelling: {
    title: 'Travelling with care',
    body: `Local law applies to visitors too, and on a stopover.

## Before you go

- Open each country on your route in Rights, so that you can read it offline.
- Read your government’s travel advice, and write your embassy’s number on paper.
- Your marriage, parenthood or gender marker may not be recognised. Carry the documents you’d need in a hospital.
- Check the rules for your medicines, including PrEP, HIV treatment and hormones.

## Your phone

- In Privacy and safety, set a PIN and choose a neutral app icon.
- These stop a casual look. They won’t stop an official who makes you unlock the phone.
- If a search is possible, **sign out and remove the app before the border**. Check your photos, e-mail and other chats too. Your account will be there when you sign in again.

## While you’re there

- In some countries, police and criminals use fake profiles to arrange meetings. Be wary of anyone in a hurry.
- Think twice before you show yourself on the map or name your hotel.
- Ask before you photograph or mention local people. They stay after you leave.

## If you’re detained

Stay calm. Ask for a lawyer and for your consulate. Say as little as you can, and avoid signing anything that you can’t read.`,
  },
  reading: {
    title: 'How to read this section',
    body: `Rights tells you what the law says. It can’t tell you how you’ll be treated.

## The status

**Legal** means that no law bans same-sex acts between consenting adults. Harassment and violence can still happen. When we know of persecution or of other laws used against us, a warning appears with the status.

The **penalty** is the harshest one possible anywhere in the country, even if it is rarely imposed.

## The topics

- **No data** means that we don’t know. It doesn’t mean no.
- **Varies by region** means that it depends on the state or province.
- **Civil unions** can show No where marriage has replaced them.
- **Limits on expression** shows No when we know of none.

## History and dates

The timeline is incomplete. A year is usually when a change applied to the whole country.

Laws can change quickly, and some topics rest on older sources than the status does. Each country shows its date and sources.

## Where this comes from

The facts were compiled from public sources, mainly [ILGA World](https://database.ilga.org/), with an AI model. Our moderators can correct them. No lawyer has reviewed them, and they are **not legal advice**. If you see a mistake, please send us feedback.`,
  },
};
