export const DELIVERY = { address: '12, avenue du Commerce', city: 'kinshasa', phone: '+243812345678' };

export const checkoutBody = (fields = {}) => ({ ...DELIVERY, payMethod: 'cod', ...fields });

/** Each item is a listing, with `qty` and `size` where they matter. */
export async function fillCart(buyer, items) {
  for (const { id, qty = 1, size = undefined } of items) await buyer.put(`/cart/${id}`, { qty, size });
}

/** Checks the items out and gives the first order. */
export async function placeOrder(buyer, items, fields = {}) {
  await fillCart(buyer, items);
  return (await buyer.post('/orders', checkoutBody(fields))).orders[0];
}

export async function advanceOrder(person, order, ...statuses) {
  let moved = order;
  for (const status of statuses) moved = await person.patch(`/orders/${order.id}/status`, { status });
  return moved;
}

export async function receiveOrder(seller, buyer, order) {
  await advanceOrder(seller, order, 'confirmed', 'shipped', 'delivered');
  return advanceOrder(buyer, order, 'received');
}
