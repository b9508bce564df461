/** Has a client with two vehicles, a repeated row, an invalid VIN and a row without a name. */
export const DEMO_CLIENTS_CSV = `Customer list
First Name,Last Name,Company Name,Mobile,Email Address,Street,City,State,ZIP,Year,Make,Model,VIN,License Plate,Mileage,Balance
Noor,Haddad,,(916) 555-0177,noor@example.com,2210 Alder St,Sacramento,CA,95818,2017,Subaru,Outback,,8KTR204,"88,140",0.00
Noor,Haddad,,(916) 555-0177,noor@example.com,2210 Alder St,Sacramento,CA,95818,2021,Kia,Telluride,,9BNM771,"31,502",0.00
Felix,Okafor,Okafor Roofing,(916) 555-0163,felix@example.com,48 Foundry Way,Sacramento,CA,95811,2019,Ram,2500,,61842K2,"104,960",212.40
Greta,Lindqvist,,(916) 555-0119,,903 Sutter Ave,Davis,CA,95616,2012,Volvo,XC70,YV4952BZ,6WPD310,"142,007",0.00
Imani,Brooks,,(916) 555-0184,imani@example.com,,,,,,,,,,,0.00
Imani,Brooks,,916-555-0184,,,,,,,,,,,,0.00
,,,(916) 555-0190,,,,,,2015,Ford,Focus,,,,45.00
`;

export const DEMO_PARTS_CSV = `Item Name,SKU,Vendor,Unit Cost,Sales Price,Qty On Hand,Reorder Point
"Wiper blade, 22 in",WB-22,Valley Auto Supply,$6.40,$14.00,12,4
Serpentine belt,K060841,Valley Auto Supply,$21.75,$39.50,3,1
Rebuilt transmission,4L60E-R,Delta Drivetrain,"$1,250","$1,780.00",1,0
Coolant,AF-2100,,$11.20,$19.00,7.5,2
`;
