export const skillSuggestions = {
  general: [
    'Teamwork',
    'Customer service',
    'Communication',
    'Cash register',
    'Driving licence B',
    'Computer skills',
    'Shift work',
    'Organisation',
  ],
  /** In the order of the trade ids. */
  byTrade: [
    ['Table service', 'Traditional cooking', 'Pizza', 'Grill', 'Food hygiene'],
    ['Espresso', 'Latte art', 'Cocktails', 'Cash register'],
    ['Sales', 'Cash register', 'Window dressing', 'Stocktaking'],
    ['Driving licence B', 'Driving licence C', 'Scooter', 'Knowing the city'],
    ['Reservations', 'Check-in and check-out', 'Housekeeping', 'Guest relations'],
    ['Haircuts', 'Colouring', 'Manicure', 'Make-up', 'Massage'],
    ['Bricklaying', 'Tiling', 'Electrical work', 'Plumbing', 'Welding'],
    ['Forklift', 'Stocktaking', 'Packing', 'Loading and unloading'],
    ['Phone sales', 'Technical support', 'CRM', 'Handling complaints'],
    ['Excel', 'Bookkeeping', 'Payroll', 'Invoicing', 'Tax returns'],
  ],
};
